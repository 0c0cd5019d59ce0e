import './expo-environment';
import 'expo';

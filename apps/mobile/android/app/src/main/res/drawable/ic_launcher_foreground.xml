<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Scaled into the 66 dp safe zone of an adaptive icon. -->
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.67" android:scaleY="0.67">
        <path
            android:pathData="M46 31a8 8 0 1 1 12.4 6.7C55.6 39.5 54 41 54 45L22 63l16 17 16-16 16 16 16-17L54 45"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>

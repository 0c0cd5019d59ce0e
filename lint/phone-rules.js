// Defects that the browser preview and Node hide, and that appear only on a phone.

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'expo',
  'expo-image',
  'expo-modules-core',
  'react-native-bootsplash',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
];

const ICON_INDEX_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index adds 1.9 MB to the bundle.',
};

export const NATIVE_ADAPTER_IMPORT_RULES = {
  'no-restricted-imports': ['error', { paths: [ICON_INDEX_IMPORT] }],
};

export const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    { name: 'Intl', message: "Intl is incomplete on Hermes; use valuation's formatters." },
    { name: 'crypto', message: 'Hermes has no crypto; use the device adapter.' },
    { name: 'URL', message: "React Native's URL accepts invalid input; use httpUrlSchema." },
    'window',
    'document',
    'localStorage',
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
      property,
      message: 'Hermes does not implement it.',
    })),
    ...['toLocaleString', 'toLocaleDateString'].map((property) => ({
      property,
      message: "Use valuation's formatters.",
    })),
    { object: 'AbortSignal', property: 'timeout', message: 'Use AbortController with a timer.' },
  ],
  'no-restricted-imports': [
    'error',
    {
      paths: [
        ICON_INDEX_IMPORT,
        ...NATIVE_LIBRARIES.map((name) => ({
          name,
          message: 'Only src/native imports it; use the interface in src/device.',
        })),
      ],
      patterns: [
        { group: ['node:*', 'react-dom', 'react-native-web'], message: 'Not on a phone.' },
      ],
    },
  ],
};

const NON_TEXT_ELEMENT = 'JSXElement[openingElement.name.name!=/(Text|TSpan|Heading|Caption)$/]';

const COMPONENT_RESTRICTIONS = [
  {
    selector: `${NON_TEXT_ELEMENT} > JSXText[value=/\\S/]`,
    message: 'Text outside a text component crashes on a phone.',
  },
  {
    selector:
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
    message: 'Use `condition ? element : null`; a 0 or "" outside <Text> crashes on a phone.',
  },
  {
    selector: 'Property[key.name=/^shadow(Offset|Color|Opacity|Radius)$/]',
    message: 'shadow* styles work only on iOS; use boxShadow.',
  },
  {
    selector: 'Property[key.name="fontWeight"]',
    message: 'With fontWeight, Android falls back to the system font; use one fontFamily a weight.',
  },
];

const COLOR_LITERAL_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Use a theme token, or a palette file.',
};

export const PALETTE_RULES = { 'no-restricted-syntax': ['error', ...COMPONENT_RESTRICTIONS] };

export const COMPONENT_RULES = {
  'no-restricted-syntax': ['error', ...COMPONENT_RESTRICTIONS, COLOR_LITERAL_RESTRICTION],
};

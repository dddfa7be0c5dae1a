export * from 'react-native-web';

// Dialogs and menus listen for Android's back button, for which react-native-web logs an error.
export const BackHandler = { addEventListener: () => ({ remove() {} }) };

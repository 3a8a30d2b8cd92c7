// Vite would inline a package that an alias names directly, and this one is CommonJS.
export * from 'react-native-web';

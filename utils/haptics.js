export { selectionAsync as playSelectionHaptic } from 'expo-haptics';

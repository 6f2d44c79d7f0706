import { useColorScheme } from 'react-native';
import { PALETTE } from '../domain/palette';

/** The current palette, for props that take a colour value instead of a class name. */
export const useColors = () => (useColorScheme() === 'dark' ? PALETTE.dark : PALETTE.light);

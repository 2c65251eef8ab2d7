// Written by `npm run videos`. Do not edit.
import type { ImageSourcePropType } from 'react-native';

export const posters: Readonly<Record<string, ImageSourcePropType>> = {};

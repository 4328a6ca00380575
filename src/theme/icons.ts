import createIconSet from '@expo/vector-icons/createIconSet';

import iconFont from '../../assets/foredue-icons.ttf';
import iconGlyphs from './iconGlyphs.json';

/** To use another MaterialCommunityIcons name, write it in the source and run `npm run generate:icon-font`. */
export type IconName = keyof typeof iconGlyphs;

export const IconSet = createIconSet(iconGlyphs, 'foredue-icons', iconFont);

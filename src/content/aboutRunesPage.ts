import aboutRunesJson from './aboutRunes.json';
import { aboutRunesSchema, type AboutRunes } from './schemas';

export const ABOUT_RUNES_PAGE: AboutRunes = aboutRunesSchema.parse(aboutRunesJson);

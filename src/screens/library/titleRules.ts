import { createNameRules } from '../../components/createNameRules';
import { MAX_TITLE_LENGTH } from '../../song/limits';

export const TITLE_RULES = createNameRules('Title', MAX_TITLE_LENGTH);

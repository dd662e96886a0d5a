import { compileAddon } from './compileAddon';

compileAddon();

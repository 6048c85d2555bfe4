import { openLog } from './startup';

void openLog();

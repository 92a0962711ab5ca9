export { photographPaper as photographFor } from '../platform/pickPaper';

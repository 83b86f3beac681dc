export { DeleteAllModal as default } from '@/shell/composed-screens';

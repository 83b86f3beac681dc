export { TimelineTab as default } from '@/shell/composed-screens';

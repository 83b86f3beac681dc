export { TimelineTab as default } from '@/shell/timeline-tab';

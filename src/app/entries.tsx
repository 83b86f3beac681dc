export { FilteredEntriesScreen as default } from '@/features/insights/filtered-entries-screen';

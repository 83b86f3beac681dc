export { CategoryListScreen as default } from '@/features/categories/category-list-screen';

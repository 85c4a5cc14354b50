export { LayoutListScreen as default } from '../../components/layouts/LayoutListScreen';

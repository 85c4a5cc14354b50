export { LayoutEditorScreen as default } from '../../components/layouts/LayoutEditorScreen';

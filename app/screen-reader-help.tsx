export { ScreenReaderHelpScreen as default } from '../components/help/ScreenReaderHelpScreen';

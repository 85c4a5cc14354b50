export { RestoreScreen as default } from '../components/restore/RestoreScreen';

export { PadEditorScreen as default } from '@/src/screens/pad-editor/PadEditorScreen';

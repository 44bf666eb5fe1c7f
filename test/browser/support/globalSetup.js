export { exportPreviewBuild as default } from '../../support/previewBuild.js';

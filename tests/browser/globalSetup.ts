// Jest applies no path alias to its global setup.
export { exportPreview as default } from '../../dev/browser/exportPreview';

import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Property Defect Checklist',
  slug: 'property-defect-checklist',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;

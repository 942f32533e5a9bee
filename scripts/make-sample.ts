import { writeFileSync } from 'node:fs';
import { withDemoApp } from './demo/browser';
import { DEMO_NAME, enterDemoProject } from './demo/project';

/** The app's sample project is a backup of the demo project. */
void withDemoApp(async (app) => {
  await enterDemoProject(app);
  await app.backTo(DEMO_NAME);
  await app.tap('Edit project');
  await app.fill({
    Name: 'Sample project',
    Notes: 'Change anything. Delete it from Projects when you are done.',
  });
  await app.tap('Save');
  const { bytes } = await app.download(() => app.tap('Back up'));
  writeFileSync('assets/sample-project.zip', bytes);
});

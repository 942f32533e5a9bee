const { CodeGenerator, withAppDelegate, withMainActivity } = require('expo/config-plugins');

const keepFileAccess = `  // A file opened in place is readable only through this URL, and JavaScript gets just its text.
  public override func application(
    _ app: UIApplication,
    open url: URL,
    options: [UIApplication.OpenURLOptionsKey: Any] = [:]
  ) -> Bool {
    if url.isFileURL { _ = url.startAccessingSecurityScopedResource() }
    return super.application(app, open: url, options: options)
  }`;

const dropReplayedIntent = `    // Android replays a task's first intent when it restores the app, which would import it again.
    val fromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromHistory) {
      setIntent(android.content.Intent(android.content.Intent.ACTION_MAIN))
    }`;

const keepEarlyIntent = `  // React Native drops an intent that arrives before JavaScript runs, unless it is the initial one.
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/** Throws if Expo's template no longer has the anchor. */
function insertAfter(anchor, newSrc, tag) {
  return (mod) => {
    const src = mod.modResults.contents;
    const merged = CodeGenerator.mergeContents({
      src,
      newSrc,
      tag,
      anchor,
      offset: 1,
      comment: '//',
    });
    mod.modResults.contents = merged.contents;
    return mod;
  };
}

module.exports = function withOpenIn(config) {
  config = withAppDelegate(
    config,
    insertAfter(/^class AppDelegate/, keepFileAccess, 'file-access'),
  );
  config = withMainActivity(
    config,
    insertAfter(/fun onCreate\(/, dropReplayedIntent, 'replayed-intent'),
  );
  return withMainActivity(
    config,
    insertAfter(/^class MainActivity/, keepEarlyIntent, 'early-intent'),
  );
};

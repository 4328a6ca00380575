// Android repeats an activity's first intent when it recreates the activity or reopens it from Recents, which would
// repeat a quick action or a share. The libraries cannot tell, because MainActivity hands them no saved state.
const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const GUARD = `if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN).setComponent(componentName)
    }
    `;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withSingleUseLaunchIntent(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    if (!modResults.contents.includes(ANCHOR)) throw new Error(`MainActivity must contain ${ANCHOR}`);
    if (!modResults.contents.includes(GUARD)) modResults.contents = modResults.contents.replace(ANCHOR, GUARD + ANCHOR);
    return activityConfig;
  });
};

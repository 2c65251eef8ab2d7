<resources>
  <string name="app_name">GLP-1 Coach</string>
  <string name="rationale_title">How your steps are used</string>
  <string name="rationale_text">GLP-1 Coach reads your daily step totals for the last 30 days, to show your walking goal and your streak and to help the coach plan your workouts. It reads nothing else from Health Connect, and writes nothing to it.\n\nThe totals are kept on this phone and on our server. They are never sold or used for advertising. Delete data, in the app\'s Settings, removes both copies.</string>
  <string name="rationale_policy">Privacy policy</string>
  <string name="rationale_close">Close</string>
</resources>

@import "./base.css";
@import "./clips/clips.css";
@import "./settings/settings.css";

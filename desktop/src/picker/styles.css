@import "./base.css";
@import "./clips/clips.css";
@import "./clips/preview.css";
@import "./settings/settings.css";

const { name, slug, version, orientation, userInterfaceStyle, ios } = require("../app.json").expo;

// Only the fields that hold no path, because a path would resolve against this directory.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  ios,
  platforms: ["ios", "android", "web"],
};

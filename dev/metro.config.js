const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Metro ignores edits outside the project directory unless it watches the repository root.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };

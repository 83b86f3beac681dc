const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ExpoEnvironment = require('jest-expo/src/preset/nativeEnvironment');

const withTimeZone = require('./with-time-zone');

const canvasKitPromise = initializeCanvasKit();

module.exports = class extends withTimeZone(ExpoEnvironment) {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};

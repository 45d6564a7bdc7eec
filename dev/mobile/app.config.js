const app = require('../../apps/mobile/app.json');

// The app's own config, with its pictures found from this folder.
module.exports = JSON.parse(JSON.stringify(app).replaceAll('./assets/', '../../apps/mobile/assets/'));

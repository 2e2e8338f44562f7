const createMetroConfig = require('./metro.shared');
const { assertProductionModule } = require('./scripts/production-module-guard');

const config = createMetroConfig(__dirname);
config.serializer.processModuleFilter = assertProductionModule;

module.exports = config;

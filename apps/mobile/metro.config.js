const { join } = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Metro's cache is shared by the whole machine by default, and would hand one checkout's routes to another.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: join(__dirname, '../../.cache/metro') })]

module.exports = config

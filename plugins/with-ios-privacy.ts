import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins'

/** Removes capabilities that library plugins add unconditionally and the app does not use. */
const withIosPrivacy: ConfigPlugin = (config) => withoutBackgroundFetch(withoutPush(config))

export default withIosPrivacy

const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })

const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const { modResults: infoPlist } = mod
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch')
    return mod
  })

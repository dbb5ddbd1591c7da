import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins'

/**
 * `applicationState` is `.background` at the start of every launch, so the code waits for a scene.
 * In a debug build the development client chooses the bundle and starts the host.
 */
const START_HOST_SOURCE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard self.window == nil else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`

/**
 * Expo starts JavaScript when a scene connects, which a launch by a location change or a watch
 * message need not do. This starts it without a view; a scene that connects later reuses the host.
 */
const withIosBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_HOST_SOURCE,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: 'clamour-background-launch',
      comment: '//',
    }).contents
    return mod
  })

export default withIosBackgroundLaunch

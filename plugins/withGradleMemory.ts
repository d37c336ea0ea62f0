import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

// With the template's 512 MB of metaspace, lintVitalAnalyzeRelease can fail with OutOfMemoryError.
const JVM_ARGS = '-Xmx4096m -XX:MaxMetaspaceSize=1536m';

const withGradleMemory: ConfigPlugin = (config) =>
  withGradleProperties(config, (propertiesConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      propertiesConfig.modResults,
      'org.gradle.jvmargs',
      JVM_ARGS,
    );
    return propertiesConfig;
  });

export default withGradleMemory;

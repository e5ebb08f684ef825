import type {
  ConfigPlugin,
  ExportedConfig,
  ExportedConfigWithProps,
  Mod,
} from "expo/config-plugins";

/** Runs the mod that `plugin` registers for one native file on `modResults`, as prebuild does. */
export async function runConfigMod<Results>(
  plugin: ConfigPlugin,
  platform: "android" | "ios",
  modName: string,
  modResults: Results,
): Promise<Results> {
  const config: ExportedConfig = plugin({ name: "Keepline", slug: "keepline" });
  const mod = (config.mods?.[platform] as Record<string, Mod<Results>> | undefined)?.[modName];
  if (!mod)
    throw new Error(`The plugin registers no mod: platform=${platform}, modName=${modName}`);

  const modRequest = { platform, modName };
  const result = await mod({
    ...config,
    modRequest,
    modResults,
  } as ExportedConfigWithProps<Results>);
  return result.modResults;
}

import {readdirSync} from 'node:fs';
import path from 'node:path';
import {XcodeProject} from '@bacons/xcode';

export const IOS_DIRECTORY = path.resolve(__dirname, '../../ios');

export const xcodeProject = XcodeProject.open(
  path.join(IOS_DIRECTORY, 'Circlet.xcodeproj/project.pbxproj'),
);

function listPhasePaths(buildPhase) {
  return buildPhase.props.files
    .map(buildFile => buildFile.props.fileRef.getRealPath())
    .map(filePath => path.relative(IOS_DIRECTORY, filePath))
    .sort();
}

function findConfiguration(owner, configurationName) {
  return owner.props.buildConfigurationList.props.buildConfigurations.find(
    configuration => configuration.props.name === configurationName,
  );
}

/** Returns a target as plain data. Paths are relative to `ios/`. */
export function readTarget(targetName, configurationName = 'Release') {
  const project = xcodeProject.rootObject;
  const target = project.props.targets.find(
    ({props}) => props.name === targetName,
  );
  const configuration = findConfiguration(target, configurationName);
  const {buildPhases, dependencies, packageProductDependencies} = target.props;
  return {
    id: target.uuid,
    buildSettings: {
      ...findConfiguration(project, configurationName).props.buildSettings,
      ...configuration.props.buildSettings,
    },
    infoPlist: configuration.getInfoPlist(),
    entitlements: configuration.getEntitlements(),
    sourcePaths: listPhasePaths(target.getSourcesBuildPhase()),
    resourcePaths: listPhasePaths(target.getResourcesBuildPhase()),
    packageNames: packageProductDependencies.map(
      ({props}) => props.productName,
    ),
    dependencyNames: dependencies.map(({props}) => props.target.props.name),
    buildPhaseNames: buildPhases.map(({props}) => props.name ?? props.isa),
    embeddedProducts: buildPhases
      .filter(({props}) => props.isa === 'PBXCopyFilesBuildPhase')
      .flatMap(({props: {files, dstPath, dstSubfolderSpec}}) =>
        files.map(buildFile => ({
          productName: buildFile.props.fileRef.props.path,
          dstPath,
          dstSubfolderSpec,
        })),
      ),
  };
}

/** Returns the Swift and Objective-C files on disk under `directories`, relative to `ios/`. */
export function listSourceFiles(directories) {
  return directories
    .flatMap(directory =>
      readdirSync(path.join(IOS_DIRECTORY, directory), {recursive: true}).map(
        filePath => path.join(directory, filePath),
      ),
    )
    .filter(filePath => /\.(swift|mm?)$/.test(filePath))
    .sort();
}

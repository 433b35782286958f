import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '@/app/screens/AboutScreen';
import { FeatureFormScreen } from '@/app/screens/FeatureFormScreen';
import { FeatureListScreen } from '@/app/screens/FeatureListScreen';
import { ExportScreen } from '@/app/screens/ExportScreen';
import { GasImportScreen } from '@/app/screens/GasImportScreen';
import { ImportScreen } from '@/app/screens/ImportScreen';
import { AddDeviceScreen } from '@/app/screens/AddDeviceScreen';
import { DeviceScreen } from '@/app/screens/DeviceScreen';
import { DevicesScreen } from '@/app/screens/DevicesScreen';
import { LayerScreen } from '@/app/screens/LayerScreen';
import { LayersScreen } from '@/app/screens/LayersScreen';
import { MapScreen } from '@/app/screens/MapScreen';
import { NewLayerScreen } from '@/app/screens/NewLayerScreen';
import { NtripScreen } from '@/app/screens/NtripScreen';
import { ProjectCheckScreen } from '@/app/screens/ProjectCheckScreen';
import { QueryScreen } from '@/app/screens/QueryScreen';
import { ReportScreen } from '@/app/screens/ReportScreen';
import { StakeOutScreen } from '@/app/screens/StakeOutScreen';
import { StakeTargetsScreen } from '@/app/screens/StakeTargetsScreen';
import { TemplateEditorScreen } from '@/app/screens/TemplateEditorScreen';
import { TracksScreen } from '@/app/screens/TracksScreen';
import { WmsEditorScreen } from '@/app/screens/WmsEditorScreen';
import { ProjectEditorScreen } from '@/app/screens/ProjectEditorScreen';
import { RasterImportScreen } from '@/app/screens/RasterImportScreen';
import { OverlayHost } from '@/components/shared/OverlayHost';

import { HomeTabs } from './HomeTabs';

const RootStack = createNativeStackNavigator({
  // On iOS 26, a back swipe would otherwise start anywhere, on the map and on a sketch too.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screenLayout: ({ children }) => <OverlayHost>{children}</OverlayHost>,
  screens: {
    Home: HomeTabs,
    Map: MapScreen,
    Layers: LayersScreen,
    Layer: LayerScreen,
    NewLayer: NewLayerScreen,
    About: AboutScreen,
    ProjectEditor: ProjectEditorScreen,
    WmsEditor: WmsEditorScreen,
    FeatureForm: FeatureFormScreen,
    FeatureList: FeatureListScreen,
    Query: QueryScreen,
    TemplateEditor: TemplateEditorScreen,
    StakeTargets: StakeTargetsScreen,
    StakeOut: StakeOutScreen,
    GasImport: GasImportScreen,
    Tracks: TracksScreen,
    Export: ExportScreen,
    ProjectCheck: ProjectCheckScreen,
    Report: ReportScreen,
    Import: ImportScreen,
    RasterImport: RasterImportScreen,
    Devices: DevicesScreen,
    AddDevice: AddDeviceScreen,
    Device: DeviceScreen,
    Ntrip: NtripScreen,
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges with the library's interface.
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

export const Navigation = createStaticNavigation(RootStack);

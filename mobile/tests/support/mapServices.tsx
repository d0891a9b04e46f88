import { useImperativeHandle } from "react";
import { Pressable, View } from "react-native";

/** Returns a tile store that is already unpacked, and a map view that renders each marker as a button. */
export function createTestMapServices() {
  const showBounds = jest.fn();

  function TestMapView({ ref, accessibilityLabel, markers, onMarkerPress }) {
    useImperativeHandle(ref, () => ({ showBounds }));
    return (
      <View aria-label={accessibilityLabel}>
        {markers.map(({ id, label }) => (
          <Pressable key={id} role="button" aria-label={label} onPress={() => onMarkerPress(id)} />
        ))}
      </View>
    );
  }

  const MapView = jest.fn(TestMapView);
  return {
    hasPlatformMap: true,
    MapView: Object.assign(MapView, { showBounds, getProps: () => MapView.mock.lastCall[0] }),
    tileStore: {
      getDirectory: (tileSet) => `file:///cache/basemap/${tileSet}`,
      isComplete: jest.fn(() => true),
      clear: jest.fn(),
      writeTile: jest.fn(),
      markComplete: jest.fn(),
    },
  };
}

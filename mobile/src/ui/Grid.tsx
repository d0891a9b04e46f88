import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface GridProps {
  columnCount: number;
  children: ReactNode;
  gap?: number;
}

/** Lays a few children out in equal columns. Give a child `flexGrow: 1` to fill the height of its row. */
export function Grid({ columnCount, children, gap = 10 }: GridProps): ReactElement {
  const cells = Children.toArray(children).filter(isValidElement);
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <View style={{ gap }}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { flex: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentNotices } from "../noticeStore";
import { NoticeCard } from "./NoticeCard";

/** The current habitat notices. Renders nothing if there are none. */
export function NoticeList({ isCompact }: { isCompact?: boolean }): ReactElement | null {
  const notices = useCurrentNotices();
  if (notices.length === 0) return null;
  return (
    <View style={styles.list}>
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} isCompact={isCompact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });

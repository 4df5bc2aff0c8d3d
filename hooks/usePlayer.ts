import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { useReader } from "@/context/reading";
import { useServices } from "@/context/services";
import { Player } from "@/services/lectures/player";
import { TRANSCRIPT_SECTION } from "@/services/library/contents";
import type { Recording } from "@/utils/records/recording";
import type { SavedText } from "@/utils/records/shared";
import type { StackRoutes } from "@/utils/routes";

/**
 * The player of a recording's screen, which stops when the student leaves. It is cued to the route's place in the
 * transcript. A route that asks to play starts the audio there, or the voice where there is no audio to play.
 */
export function usePlayer(
  { id, body: { audioRemoved } }: Recording,
  transcript: SavedText | null,
  { place, play }: StackRoutes["Recording"],
): Player {
  const services = useServices();
  const reader = useReader();
  const [player] = useState(() => new Player(services, id));
  useEffect(() => void player.recall(), [player]);
  useFocusEffect(useCallback(() => () => player.close(), [player]));

  const followed = useRef<typeof place>(undefined);
  useEffect(() => {
    const inAudio = place?.section === TRANSCRIPT_SECTION && !audioRemoved;
    if (!place || place === followed.current || (inAudio && !transcript)) return;
    followed.current = place;
    const time = inAudio ? transcript?.times?.[place.block]?.[place.sentence] : undefined;
    if (time !== undefined) player.seek(time);
    if (play && time !== undefined) player.play();
    else if (play) reader.play(place);
  }, [player, reader, place, play, transcript, audioRemoved]);

  return player;
}

import axios from "axios";
import { useEffect, useState, type ReactElement } from "react";
import type { PictureProps } from "./Picture";

/** An `<img>` cannot send a header, so the picture is fetched first. */
export function Picture({ uri, token, label, fit, onError }: PictureProps): ReactElement | null {
  const [address, setAddress] = useState<string>();
  useEffect(() => {
    const leaving = new AbortController();
    const headers = { Authorization: token ? `Bearer ${token}` : undefined };
    axios.get<Blob>(uri, { headers, responseType: "blob", signal: leaving.signal }).then(
      ({ data }) => setAddress(URL.createObjectURL(data)),
      () => leaving.signal.aborted || onError(true),
    );
    return () => leaving.abort();
  }, [uri, token, onError]);
  useEffect(() => () => URL.revokeObjectURL(address ?? ""), [address]);
  if (!address) return null;
  return (
    <img
      src={address}
      alt={label}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: fit }}
    />
  );
}

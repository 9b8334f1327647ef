/** A key starts with its space, so that a media store can decide who may read it, and then names who took it. */
export function photoPrefix(spaceId: string, userId?: string): string {
    return userId ? `${spaceId}_${userId}_` : `${spaceId}_`;
}

/** A restored entry can name a photo of the space that the backup came from. Only that space may remove it. */
export function belongsTo(spaceId: string, key: string): boolean {
    return key.startsWith(photoPrefix(spaceId));
}

export const labFeedSettings = {};

export const phoneProjects = [];

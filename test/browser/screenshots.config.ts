import config from './playwright.config';

export default {...config, testMatch: 'screenshots.ts', projects: config.projects.filter(project => project.use)};

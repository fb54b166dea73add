export const mayAutoPlay = () => true;

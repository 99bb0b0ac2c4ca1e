export { QuizScreen as default } from '../features/points/quiz-screen';

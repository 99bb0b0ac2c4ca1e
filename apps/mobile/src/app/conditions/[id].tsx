export { ConditionsScreen as default } from '../../features/conditions/conditions-screen';

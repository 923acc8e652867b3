import type {ReactElement} from 'react';
import {CodeStep} from './code/CodeStep';
import {EmailStep} from './email/EmailStep';
import {useSignInViewModel} from './useSignInViewModel';

export function SignInScene(): ReactElement {
  const viewModel = useSignInViewModel();
  return viewModel.resendAt === null ? (
    <EmailStep viewModel={viewModel} />
  ) : (
    <CodeStep viewModel={viewModel} resendAt={viewModel.resendAt} />
  );
}

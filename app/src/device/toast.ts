import { toast } from 'burnt';

export function showToast(title: string, kind: 'success' | 'error' = 'success'): void {
  const isError = kind === 'error';
  void toast({
    title,
    preset: isError ? 'error' : 'done',
    haptic: kind,
    duration: isError ? 5 : 2,
  });
}
